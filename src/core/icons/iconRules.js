import { CARRY_RULES } from './rules/carryRules';
import { COMPOUND_RULES } from './rules/compoundRules';
import { CONTEXT_RULES } from './rules/contextRules';
import { GENERIC_RULES } from './rules/genericRules';
import { HOME_RULES } from './rules/homeRules';
import { SHORT_WORD_RULES } from './rules/shortWordRules';

/**
 * `{ iconKey, keywords }` in priority order: the first rule with a keyword inside the name wins.
 * Add a new object to CARRY_RULES or HOME_RULES, or to COMPOUND_RULES if it contains the keyword
 * of an earlier rule.
 */
export const ICON_RULES = [
  ...COMPOUND_RULES,
  ...CARRY_RULES,
  ...HOME_RULES,
  ...GENERIC_RULES,
  ...CONTEXT_RULES,
  ...SHORT_WORD_RULES,
];
