import type { ImportChoices, ImportQuestion, RowProblem } from '@emw/core/records/registerFile';

export interface Asking<Value extends string> extends Pick<
  ImportQuestion,
  'kind' | 'row' | 'message'
> {
  /** Tells apart a row's questions of one kind. */
  about?: string;
  /** Each value with its label. */
  choices: Partial<Record<Value, string>>;
}

/** What stands between a file and its import: problems to fix in it, and questions to answer. */
export class Findings {
  readonly questions: ImportQuestion[] = [];

  constructor(
    private readonly answers: ImportChoices['answers'],
    readonly problems: RowProblem[],
  ) {}

  refuse(row: number, message: string): void {
    this.problems.push({ row, message });
  }

  /** The answer that was given. Without one the question is a problem, so nothing is saved. */
  ask<Value extends string>({ about, ...asking }: Asking<Value>): Value | undefined {
    const { kind, row, message } = asking;
    const id = [kind, row, about].filter(Boolean).join('-');
    const answer = [this.answers[id], this.answers[kind]].find(
      (given) => given !== undefined && Object.hasOwn(asking.choices, given),
    );
    const choices = Object.entries(asking.choices as Record<string, string>).map(
      ([value, label]) => ({ value, label }),
    );
    this.questions.push({ ...asking, id, choices, answer });
    if (!answer) this.problems.push({ row, message, isQuestion: true });
    return answer as Value | undefined;
  }

  /** As `ask`, where the choices are a list. Their values are 1, 2, … and then those of `others`. */
  askAmong<Item, Value extends string = never>(
    asking: Omit<Asking<Value>, 'choices'>,
    items: Item[],
    labelOf: (item: Item) => string,
    others: Partial<Record<Value, string>> = {},
  ): Item | Value | undefined {
    const listed = Object.fromEntries(items.map((item, at) => [String(at + 1), labelOf(item)]));
    const answer = this.ask<string>({ ...asking, choices: { ...listed, ...others } });
    return items[Number(answer) - 1] ?? (answer as Value | undefined);
  }
}
