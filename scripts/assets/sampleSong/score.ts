export type ChordName = 'C' | 'Dm' | 'Em' | 'F' | 'G' | 'Am';

/**
 * One 4/4 bar. The tokens of a pattern divide the bar evenly; `.` is a rest and `-` extends the
 * previous token. A `melody` token is a pitch. A `notes` token is `t` (tap), `h` (hold) or
 * `f` (flick) followed by one digit for each lane.
 */
export interface Bar {
  part: 'intro' | 'verse' | 'build' | 'stream' | 'chorus' | 'ending';
  chord: ChordName;
  melody: string;
  notes: string;
}

// prettier-ignore
export const SCORE: readonly Bar[] = [
  { part: 'intro',  chord: 'F',  melody: '.  .  .  .  .  .  .  .',  notes: '.   .  .  .   .  .  .   .' },
  { part: 'intro',  chord: 'G',  melody: 'D5 -  .  .  B4 -  .  .',  notes: 't1  .  .  .   t2 .  .   .' },
  { part: 'intro',  chord: 'Em', melody: 'E5 .  B4 .  G4 .  B4 .',  notes: 't0  .  t3 .   t1 .  t2  .' },
  { part: 'intro',  chord: 'Am', melody: 'A4 -  -  -  .  .  E5 .',  notes: 'h1  -  -  -   .  .  f3  .' },

  { part: 'verse',  chord: 'F',  melody: 'A4 .  C5 .  F5 .  E5 C5', notes: 't0  .  t2 .   t1 .  t3  t1' },
  { part: 'verse',  chord: 'G',  melody: 'D5 -  -  .  B4 .  G5 .',  notes: 'h2  -  -  .   t0 .  f3  .' },
  { part: 'verse',  chord: 'Em', melody: 'E5 .  D5 B4 G4 .  B4 .',  notes: 't1  .  t3 t1  t2 .  t3  .' },
  { part: 'verse',  chord: 'Am', melody: 'C5 -  -  .  E5 .  A5 .',  notes: 'h1  -  -  .   t3 .  f0  .' },

  { part: 'build',  chord: 'Dm', melody: 'D5 .  F5 .  A5 G5 F5 .',  notes: 't12 .  t0 .   t3 t1 t2  .' },
  { part: 'build',  chord: 'Em', melody: 'E5 .  G5 .  B5 A5 G5 .',  notes: 't03 .  t2 .   t0 t2 t1  .' },
  { part: 'build',  chord: 'F',  melody: 'F5 E5 F5 G5 A5 G5 A5 C6', notes: 't1  t2 t1 t2  t0 t3 t0  t3' },
  { part: 'build',  chord: 'G',  melody: 'B5 -  -  -  D6 .  .  .',  notes: 'h1  -  -  -   f2 .  .   .' },

  { part: 'stream', chord: 'F',  melody: 'A5 F5 C5 F5 A5 F5 C6 A5 G5 F5 C5 F5 A5 C6 A5 F5',
                                 notes:  't1 t2 t1 t2 t0 t3 t0 t3 t1 t2 t1 t2 t0 t3 t0 t3' },
  { part: 'stream', chord: 'G',  melody: 'B5 G5 D5 G5 B5 G5 D6 B5 A5 G5 D5 G5 B5 D6 B5 G5',
                                 notes:  't0 t2 t0 t2 t1 t3 t1 t3 t0 t2 t0 t2 t1 t3 t1 t3' },
  { part: 'stream', chord: 'Em', melody: 'G5 E5 B4 E5 G5 B5 E6 B5 D6 B5 G5 E5 G5 A5 B5 D6',
                                 notes:  't0 t2 t1 t3 t0 t2 t1 t3 t1 t2 t0 t3 t1 t2 t0 t3' },
  { part: 'stream', chord: 'Am', melody: 'C6 A5 E5 A5 B5 A5 E5 C5 A4 B4 C5 D5 E5 G5 A5 B5',
                                 notes:  't1 t3 t0 t2 t1 t2 t0 t3 t0 t2 t1 t3 t1 t2 t1 t2' },

  { part: 'chorus', chord: 'F',  melody: 'C6 -  -  -  A5 .  C6 .',  notes: 'h0  -  -  -   t2 .  f3  .' },
  { part: 'chorus', chord: 'G',  melody: 'D6 -  -  B5 G5 .  D5 .',  notes: 'h2  -  -  t0  t3 .  t1  .' },
  { part: 'chorus', chord: 'Em', melody: 'E5 .  G5 .  B5 .  D6 B5', notes: 't03 .  t12 .  t03 . t1  t2' },
  { part: 'chorus', chord: 'Am', melody: 'C6 -  B5 -  A5 .  E5 .',  notes: 'h1  -  -  -   t3 .  f03 .' },
  { part: 'chorus', chord: 'Dm', melody: 'F5 .  A5 .  D6 -  -  C6', notes: 't1  .  t2 .   h0 -  -   t3' },
  { part: 'chorus', chord: 'Em', melody: 'B5 .  G5 .  E6 -  -  D6', notes: 't1  .  f0 .   h3 -  -   t1' },
  { part: 'chorus', chord: 'F',  melody: 'C6 A5 F5 A5 C6 .  E6 .',  notes: 't2  t0 t3 t1  f2 .  f1  .' },
  { part: 'chorus', chord: 'G',  melody: 'D6 -  -  -  .  G5 A5 B5', notes: 'h03 -  -  -   .  t1 t2  t1' },

  { part: 'ending', chord: 'C',  melody: 'C6 -  -  -  -  -  .  .',  notes: 'f03 .  .  .   .  .  .   .' },
];
