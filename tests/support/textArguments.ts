import { i18n } from '../../src/i18n';
import { Formatter } from '../../src/utils/Formatter';

/** Returns the `format` and `t` arguments that text functions take, for `language`. */
export function getTextArguments(language) {
  const t = i18n.getFixedT(language);
  return [new Formatter(language, t), t] as const;
}
