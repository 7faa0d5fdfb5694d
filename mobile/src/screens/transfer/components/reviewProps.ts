import type { ImportPlan } from '../importing/plan';

export interface ReviewProps<Plan extends ImportPlan> {
  plan: Plan;
  fileName: string;
  onChooseFile: () => Promise<void>;
  onClose: () => void;
}
