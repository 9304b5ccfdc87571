// The files that other apps can open with Gigstave.

const OWN_TYPES = [
  ['app.gigstave.gigset', 'Gigstave setlist', ['gigset']],
  ['app.gigstave.gigpack', 'Gigstave pack', ['gigpack']],
];

const FOREIGN_TYPES = [
  ['com.recordare.musicxml.uncompressed', 'MusicXML score', ['musicxml']],
  ['com.recordare.musicxml', 'Compressed MusicXML score', ['mxl']],
  ['com.forscore.4ss', 'forScore setlist', ['4ss']],
  ['org.chordpro.chordpro', 'ChordPro chart', ['cho', 'chopro', 'chordpro', 'crd', 'pro']],
  ['com.onsongapp.onsong', 'OnSong chart', ['onsong']],
  ['app.gigstave.imported.karaoke', 'Karaoke MIDI', ['kar', 'rmi']],
];

const SYSTEM_TYPE_IDENTIFIERS = [
  'com.adobe.pdf',
  'public.image',
  'public.audio',
  'public.midi-audio',
  'public.plain-text',
  'public.comma-separated-values-text',
  'public.html',
  'public.xml',
];

// Android gives unknown extensions, such as .gigpack and .4ss, the type application/octet-stream.
const MIME_TYPES = [
  'application/pdf',
  'application/octet-stream',
  'application/json',
  'application/xml',
  'application/zip',
  'application/vnd.recordare.musicxml',
  'application/vnd.recordare.musicxml+xml',
  'audio/*',
  'image/*',
  'text/*',
];

function declareType([identifier, description, extensions]) {
  return {
    UTTypeIdentifier: identifier,
    UTTypeDescription: description,
    UTTypeConformsTo: ['public.data', 'public.content'],
    UTTypeTagSpecification: { 'public.filename-extension': extensions },
  };
}

function declareDocumentType(name, handlerRank, identifiers) {
  return {
    CFBundleTypeName: name,
    CFBundleTypeRole: 'Viewer',
    LSHandlerRank: handlerRank,
    LSItemContentTypes: identifiers,
  };
}

const listIdentifiers = (types) => types.map(([identifier]) => identifier);

const iosFileTypes = {
  CFBundleDocumentTypes: [
    declareDocumentType('Gigstave file', 'Owner', listIdentifiers(OWN_TYPES)),
    declareDocumentType('Music', 'Alternate', [
      ...listIdentifiers(FOREIGN_TYPES),
      ...SYSTEM_TYPE_IDENTIFIERS,
    ]),
  ],
  UTExportedTypeDeclarations: OWN_TYPES.map(declareType),
  UTImportedTypeDeclarations: FOREIGN_TYPES.map(declareType),
  LSSupportsOpeningDocumentsInPlace: false,
};

const androidIntentFilters = [
  {
    action: 'VIEW',
    category: ['DEFAULT'],
    data: MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
  },
];

module.exports = { androidIntentFilters, iosFileTypes };
