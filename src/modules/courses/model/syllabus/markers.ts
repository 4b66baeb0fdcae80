import { OUTLINE_LEVELS } from '@/modules/courses/model/syllabus/outlineLevels';

/** The nesting level of a marker and the text that follows it. */
type MarkerMatch = { level: number; text: string };

const HEADING = /^(#{1,6})\s+/;

const SPACED_BULLET = /^(?:[-*+–—>o]|\[[ xX]\])\s+/;
const SYMBOL_BULLET = /^(?:[•●○◦■□‣⁃·◆❖➢➤►→✓☐]|[-=]+>)\s*/;
const EMOJI_BULLET = /^\p{Extended_Pictographic}\uFE0F?\u200D?\s*/u;
// Word exports its Symbol and Wingdings bullets as private-use characters.
const PRIVATE_USE_BULLET = /^[\uE000-\uF8FF]\s*/;
const BULLETS = [SPACED_BULLET, SYMBOL_BULLET, EMOJI_BULLET, PRIVATE_USE_BULLET];
const HOLLOW_BULLET = /^[o○◦]/;
const BULLET_MAX_COUNT = 4;

const DECIMAL_NUMBER = /^(\p{Nd}{1,2}(?:\.\p{Nd}{1,2}){1,5})[.):]?\s+/u;
const ZERO_SUBNUMBER = /\.0$/;
const LIST_NUMBER_STYLES = [
  { pattern: /^\p{Nd}{1,3}\.(?!\p{Nd})\s*/u, level: OUTLINE_LEVELS.number },
  { pattern: /^\(?\p{Nd}{1,3}[)、]\s*/u, level: OUTLINE_LEVELS.number },
  { pattern: /^\p{Nd}{1,2} ?[-–:]\s+/u, level: OUTLINE_LEVELS.number },
  { pattern: /^\(?[ivx]{1,5}[.)]\s+/i, level: OUTLINE_LEVELS.romanNumeral },
  { pattern: /^\(?[a-z][.)]\s+/i, level: OUTLINE_LEVELS.letter },
];

/** Outermost first: a module contains weeks, and a week contains lessons. */
const UNIT_KEYWORDS = [
  /^(?:part|unit|module)[\s#:–—-]*/i,
  /^(?:chapter|section|weeks?)[\s#:–—-]*/i,
  /^(?:day|lesson|lecture|session|topic)[\s#:–—-]*/i,
];
const UNIT_NUMBER = /^(?:\d{1,2}(?:[.–-]\d{1,2})?|[ivx]{1,5})(?![\w/])\.?[\s:)|–—-]*/i;

export function matchHeading(text: string): MarkerMatch | null {
  const hashes = HEADING.exec(text)?.[1];
  return hashes
    ? { level: OUTLINE_LEVELS.heading + hashes.length, text: text.replace(HEADING, '') }
    : null;
}

/** Matches a run of bullets and checkboxes, such as "- [x] ". */
export function matchBullets(text: string): MarkerMatch | null {
  let remainder = text;
  for (let count = 0; count < BULLET_MAX_COUNT; count += 1) {
    const bullet = BULLETS.find((pattern) => pattern.test(remainder));
    if (!bullet) {
      break;
    }
    remainder = remainder.replace(bullet, '');
  }
  const level = HOLLOW_BULLET.test(text) ? OUTLINE_LEVELS.hollowBullet : OUTLINE_LEVELS.bullet;
  return remainder === text ? null : { level, text: remainder };
}

/** Matches "1.2 " and deeper. "1.0 " has the level of "1.". */
export function matchDecimalNumber(text: string): MarkerMatch | null {
  const number = DECIMAL_NUMBER.exec(text)?.[1];
  if (!number) {
    return null;
  }
  const sublevel = number.replace(ZERO_SUBNUMBER, '').split('.').length - 1;
  return { level: OUTLINE_LEVELS.number + sublevel, text: text.replace(DECIMAL_NUMBER, '') };
}

export function matchListNumber(text: string): MarkerMatch | null {
  const style = LIST_NUMBER_STYLES.find(({ pattern }) => pattern.test(text));
  return style ? { level: style.level, text: text.replace(style.pattern, '') } : null;
}

/** Matches a keyword with a number, range or Roman numeral, such as "Week 3-4:" or "UNIT – II". */
export function matchUnitLabel(text: string): MarkerMatch | null {
  const keyword = UNIT_KEYWORDS.find((pattern) => pattern.test(text));
  if (!keyword) {
    return null;
  }
  const remainder = text.replace(keyword, '');
  const level = OUTLINE_LEVELS.unit + UNIT_KEYWORDS.indexOf(keyword);
  return UNIT_NUMBER.test(remainder) ? { level, text: remainder.replace(UNIT_NUMBER, '') } : null;
}
