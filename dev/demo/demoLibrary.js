// Every chart here is original or in the public domain.

export const DEMO_CATEGORIES = [
  ...['Blues', 'Folk', 'Gospel', 'Jazz'].map((name) => ({ name, kind: 'genre' })),
  ...['Ballad', 'Bossa nova', 'Swing', 'Waltz'].map((name) => ({ name, kind: 'style' })),
  ...['Quartet book', 'Weddings'].map((name) => ({ name, kind: 'custom' })),
];

// Each header is: title; composer; key; tempo; seconds; time signature; style; categories.
const CHARTS = `
Last Tram Home; Nora Vale; C; 132; 250; 4/4; Medium Swing; Jazz, Swing, Quartet book
[A] |: Cmaj7 | Am7 | Dm7 G7 | Em7 A7b9 |
| Dm7 | Fm6 Bb7 | [1.] C/E A7 | Dm7 G7 :|
| [2.] C6 | % ||
[B] segno | Gm7 | C7 | Fmaj7 | % |
| F#m7b5 B7 | Em7 A7 | Dm7 Ab7 | 4G7 S ||
[A] | Cmaj7 | Am7 | Dm7 G7 | Em7 A7b9 |
| Dm7 | Fm6 Bb7 tocoda | C6 | % D.S. al Coda ||
coda | C/G | Abmaj7 | Dbmaj7 | C6 |.
---
After You’ve Gone; Turner Layton; Bb; 168; 220; 4/4; Up Swing; Jazz, Swing
[A] | Ebmaj7 | Ebm6 | Bbmaj7 | G7 | C7 | F7 | Bb6 | Bb7 ||
[B] | Ebmaj7 | Ebm6 | Bbmaj7 | G7 | Cm G7 | Cm Ebm6 | Bb D7 | Gm Edim7 |
| Bb/F | F7 | Bb6 | % |.
---
Amazing Grace; John Newton; G; 72; 240; 3/4; Slow gospel; Gospel, Ballad
[Verse 1]
A[G]mazing [G7]grace, how [C]sweet the [G]sound
That [G]saved a [Em]wretch like [D]me
I [G]once was [G7]lost, but [C]now am [G]found
Was [Em]blind, but [D]now I [G]see
[Verse 2]
’Twas [G]grace that [G7]taught my [C]heart to [G]fear
And [G]grace my [Em]fears re[D]lieved
How [G]precious [G7]did that [C]grace ap[G]pear
The [Em]hour I [D]first be[G]lieved
---
Avalon; Jolson, DeSylva & Rose; F; 200; 195; 4/4; Up Swing; Jazz, Swing, Quartet book
[A] |: C7 | % | Gm7 | C7 | F6 | C7 | F6 | % :|
[B] | Am7b5 | % | D7 | % | Gm | % | Bbm6 | % ||
[C] | F6 | % | Eb7 | D7 | Gm7 | C7 | F6 | % |.
---
Back Porch Waltz; Theo Marsh; D; 108; 180; 3/4; Waltz; Folk, Waltz, Weddings
[A] |: D | D/F# | G | D | Bm | E7 | A7 | % :|
[B] | G | A | F#m | Bm | Em7 | A7 | D | % |.
---
Beale Street Blues; W. C. Handy; Eb; 112; 260; 4/4; Medium Blues; Blues, Quartet book
[A] |: Eb7 | Ab7 | Eb7 | % | Ab7 | Adim7 | Eb7 | C7 | F7 | Bb7 | Eb7 | Bb7 :|
---
Bossa for Inês; Nora Vale; Dm; 126; 285; 4/4; Bossa nova; Jazz, Bossa nova
[A] |: Dm9 | % | Em7b5 | A7b13 | Dm9 | D7b9 | Gm9 | C13 :|
[B] | Fmaj7 | Bbmaj7#11 | Em7b5 | A7alt | Dm6/9 | % |.
---
Careless Love; Traditional; F; 76; 275; 4/4; Slow Blues; Blues, Ballad
| F | C7 | F | % | F | D7 | G7 | C7 | F | F7 | Bb | Bbm | F | C7 | F Bb | F |.
---
Copper Moon; Ada Quill; Cm; 66; 305; 4/4; Ballad; Jazz, Ballad, Weddings
[A] |: Cm9 | Abmaj7 | Dm7b5 G7b9 | Cm Cm/Bb | Am7b5 | Ab7 | G7sus4 | G7 :|
[B] | Fm7 | Bb7 | Ebmaj7 | Abmaj7 | Dm7b5 | G7alt | Cm6 | % |.
---
Down by the Riverside; Traditional; F; 184; 210; 4/4; New Orleans; Gospel, Swing
[Verse] | F | % | % | % | C7 | % | F | % ||
[Chorus] |: Bb | % | F | % | C7 | % | F | % :|
---
St. Louis Blues; W. C. Handy; G; 104; 320; 4/4; Medium Blues; Blues, Jazz
[A] |: G7 | C7 | G7 | % | C7 | % | G7 | % | D7 | % | G7 | D7 :|
[B] | Gm | Cm | D7 | % | D7 | % | Gm A7 | D7 |.
---
The Water Is Wide; Traditional; D; 64; 230; 4/4; Ballad; Folk, Ballad, Weddings
| D | G | D | % | Bm | Em7 | A7sus4 | A7 | F#m | Bm | G | D/A A7 | D | % |.
---
Whispering; John Schonberger; Eb; 144; 210; 4/4; Medium Swing; Jazz, Swing
[A] | Eb6 | % | D7 | % | Eb6 | % | C7 | % ||
[B] | F7 | % | Bb7 | % | Eb6 | Gbdim7 | Fm7 | Bb7 |.
`;

function parseDemoChart(text) {
  const [header, ...sourceLines] = text.trim().split('\n');
  const [title, composer, key, tempoBpm, durationSeconds, timeSig, styleLabel, categoryNames] =
    header.split('; ');
  return {
    title,
    composer,
    key,
    timeSig,
    styleLabel,
    tempoBpm: Number(tempoBpm),
    durationSeconds: Number(durationSeconds),
    categoryNames: categoryNames.split(', '),
    source: sourceLines.join('\n'),
  };
}

export const DEMO_CHARTS = CHARTS.split('---').map(parseDemoChart);

function getDateInDays(dayCount) {
  return new Date(Date.now() + dayCount * 86_400_000).toISOString().slice(0, 10);
}

export function createDemoLibrary() {
  const fridayItems = [
    { kind: 'heading', title: 'Set 1' },
    'After You’ve Gone',
    'Avalon',
    { title: 'Last Tram Home', performanceNote: 'Maya sings, 4-bar intro' },
    'St. Louis Blues',
    'Moonlight Ferry',
    { title: 'Careless Love', performanceKey: 'Eb', performanceNote: 'Maya sings, down a tone' },
    { kind: 'heading', title: 'Set 2' },
    'Whispering',
    'Bossa for Inês',
    { title: 'Beale Street Blues', performanceNote: 'Tom sings' },
    'Copper Moon',
  ];
  const weddingItems = ['The Water Is Wide', 'Back Porch Waltz', 'Copper Moon'];
  return {
    scores: DEMO_CHARTS,
    categories: DEMO_CATEGORIES,
    setlists: [
      { name: 'Friday at the Boathouse', eventDate: getDateInDays(5), items: fridayItems },
      { name: 'Okafor wedding', eventDate: getDateInDays(13), items: weddingItems },
      { name: 'Winter market duo', eventDate: getDateInDays(-29), items: ['Amazing Grace'] },
    ],
  };
}
