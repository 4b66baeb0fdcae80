/**
 * Nesting level of each line style; a larger value is deeper. The gaps hold sublevels: `###` is
 * heading + 3, and `1.2.1` is number + 2.
 */
export const OUTLINE_LEVELS = {
  heading: 0,
  unit: 10,
  label: 20,
  plain: 30,
  number: 40,
  letter: 50,
  romanNumeral: 60,
  bullet: 70,
  hollowBullet: 80,
  paragraph: 90,
};
