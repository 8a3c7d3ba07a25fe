import { normalizeHeader } from '../csv/headers';
import type { Choices, ChoiceSet, Vocabulary } from './vocabulary';

/** Each choice's names besides its stored value and translations: space-separated `normalizeHeader` values. */
const SYNONYMS: { [Set in ChoiceSet]?: Partial<Record<Choices[Set], string>> } = {
  boolean: { yes: 'y true 1 ✓ 已绝育', no: 'n false 0 未绝育' },
  species: { cat: 'cats kitten feline 猫咪', dog: 'dogs puppy canine 狗狗 犬' },
  sex: { female: 'f girl 雌 雌性', male: 'm boy 雄 雄性' },
  repeat: {
    none: 'once no 一次',
    hourly: 'everyhour everyhours 每小时',
    daily: 'everyday everydays 每天 每日',
    weekly: 'everyweek everyweeks 每周',
    monthly: 'everymonth everymonths 每月 每个月',
    yearly: 'everyyear everyyears annually 每年',
  },
  times: { asNeeded: 'prn' },
  outcome: { done: 'yes y true ✓ 是 完成', skipped: 'skip 跳过' },
  recipeKind: { rawBones: 'raw' },
};

/** Resolves the name of a choice in any of the app's languages. */
export class ChoiceMatcher {
  private readonly vocabularies: readonly Vocabulary[];
  private readonly indexBySet = new Map<ChoiceSet, Map<string, string>>();

  constructor(vocabularies: readonly Vocabulary[]) {
    this.vocabularies = vocabularies;
  }

  findChoice<Set extends ChoiceSet>(choiceSet: Set, name: string): Choices[Set] | undefined {
    const choiceByName = this.indexBySet.get(choiceSet) ?? this.buildIndex(choiceSet);
    this.indexBySet.set(choiceSet, choiceByName);
    return choiceByName.get(normalizeHeader(name)) as Choices[Set] | undefined;
  }

  private buildIndex(choiceSet: ChoiceSet): Map<string, string> {
    const synonyms: Partial<Record<string, string>> = SYNONYMS[choiceSet] ?? {};
    const translations = this.vocabularies.flatMap(({ choiceNames }) =>
      Object.entries(choiceNames[choiceSet]),
    );
    return new Map(
      translations.flatMap(([choice, translation]) =>
        [choice, translation, ...(synonyms[choice]?.split(' ') ?? [])].map((name) => [
          normalizeHeader(name),
          choice,
        ]),
      ),
    );
  }
}
