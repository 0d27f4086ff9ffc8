import { diffWordsWithSpace } from 'diff';

export interface TextRun {
  text: string;
  /** The other text lacks it. */
  differs: boolean;
}

// Past this many edits two texts have little in common, and comparing them would freeze a phone.
const MOST_EDITS = 400;

/** Each text cut into runs, with the words that only it has marked. */
export function wordDifference(left: string, right: string): [TextRun[], TextRun[]] {
  const parts = diffWordsWithSpace(left, right, { maxEditLength: MOST_EDITS });
  if (!parts) return [[{ text: left, differs: false }], [{ text: right, differs: false }]];
  const runsWithout = (other: 'added' | 'removed'): TextRun[] => {
    const runs: TextRun[] = [];
    const own = parts.filter((part) => !part[other]);
    for (const [index, { value, added, removed }] of own.entries()) {
      const [last, next] = [runs.at(-1), own[index + 1]];
      const joinsMarks = !value.trim() && last?.differs && (next?.added || next?.removed);
      const differs = added || removed || Boolean(joinsMarks);
      if (last?.differs === differs) last.text += value;
      else runs.push({ text: value, differs });
    }
    return runs;
  };
  return [runsWithout('added'), runsWithout('removed')];
}

/** A start for a combined text that loses no word of either. */
export function bothTexts(left: string, right: string): string {
  if (left.includes(right)) return left;
  return right.includes(left) ? right : `${left}\n\n${right}`;
}
