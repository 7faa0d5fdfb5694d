import type { AreaContext } from '../services/household/areaContext';
import type { IconName } from '../theme/icons';
import type { MoneyFormat } from '../utils/money';
import type { Destination } from './routes';

export interface SummaryContext extends AreaContext {
  money: MoneyFormat;
}

/** The content of one row in Search or Alerts. */
export interface Summary {
  title: string;
  /** Joined into the subtitle. Falsy values are omitted. */
  details: readonly (string | null | undefined | false)[];
  /** Short trailing text, such as an amount. */
  value?: string | null;
  /** Defaults to the area's icon. */
  icon?: IconName;
  isOverdue?: boolean;
  destination: Destination;
}
