import type { IconName } from '../../theme/icons';

interface GuideTile {
  icon: IconName;
  /** A few short words, because three tiles share a row. */
  label: string;
}

/** The content of an area's help sheet. */
export interface Guide {
  introduction: string;
  tiles: readonly [GuideTile, GuideTile, GuideTile];
  tips: readonly string[];
}
