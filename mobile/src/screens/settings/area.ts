import type { Area } from '../../navigation/area';
import { isRecoveryCodeSaved } from '../../services/session/recoveryStatus';
import { InviteScreen } from '../invite/exports';
import { MovePhoneScreen, ReconnectScreen, RecoveryCodeScreen } from '../recovery/exports';
import { ExportScreen, ImportScreen } from '../transfer/exports';
import { CurrencyScreen } from './CurrencyScreen';
import { guide } from './guide';
import { HouseholdNameForm } from './HouseholdNameForm';
import { MemberForm } from './MemberForm';
import { ModulesScreen } from './ModulesScreen';
import { SettingsScreen } from './SettingsScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Settings: undefined;
    Currency: undefined;
    Modules: undefined;
    Invite: undefined;
    RecoveryCode: undefined;
    MovePhone: undefined;
    Reconnect: undefined;
    Export: undefined;
    Import: undefined;
    HouseholdNameForm: undefined;
    MemberForm: { memberId: string };
  }
}

export const settingsArea: Area = {
  id: 'settings',
  title: 'Settings',
  icon: 'settings',
  isEssential: true,
  home: 'Settings',
  pages: {
    Settings: SettingsScreen,
    Currency: CurrencyScreen,
    Modules: ModulesScreen,
    Invite: InviteScreen,
    RecoveryCode: RecoveryCodeScreen,
    MovePhone: MovePhoneScreen,
  },
  modals: { HouseholdNameForm, MemberForm, Reconnect: ReconnectScreen, Export: ExportScreen, Import: ImportScreen },
  kinds: [],
  setupSteps: [
    {
      label: 'Invite your partner',
      hint: 'Everything stays current on both phones',
      icon: 'user-plus',
      destination: () => ({ name: 'Invite' }),
      // A former partner counts, so that nobody is prompted again after parting.
      isDone: (_records, people) => people.byId.size > 1,
    },
    {
      label: 'Save your recovery code',
      hint: 'Your way back in on a new phone',
      icon: 'key',
      destination: () => ({ name: 'RecoveryCode' }),
      isDone: isRecoveryCodeSaved,
    },
  ],
  guide,
};
