export const ROUTES = {
  tabs: 'Tabs',
  library: 'Library',
  setlists: 'Setlists',
  tools: 'Tools',
  viewer: 'Viewer',
  chartEditor: 'ChartEditor',
  manuscriptEditor: 'ManuscriptEditor',
  import: 'Import',
  capture: 'Capture',
  splitBook: 'SplitBook',
  setlistMatch: 'SetlistMatch',
  categories: 'Categories',
  settings: 'Settings',
  archiveImport: 'ArchiveImport',
};

/** The editor of each score type that has one. */
export const EDITOR_ROUTES = { chart: ROUTES.chartEditor, manuscript: ROUTES.manuscriptEditor };
