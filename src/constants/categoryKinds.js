/** How each kind of category is named and drawn. */
export const CATEGORY_KINDS = [
  { kind: 'genre', label: 'Genre', noun: 'genre', icon: 'disc-outline', example: 'Jazz' },
  { kind: 'style', label: 'Style', noun: 'style', icon: 'pulse-outline', example: 'Bossa nova' },
  {
    kind: 'custom',
    label: 'Category',
    noun: 'category',
    icon: 'pricetag-outline',
    example: 'Weddings',
  },
];
