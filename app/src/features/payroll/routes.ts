import { can } from '@pilotlight/domain';
import type { Feature } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Payroll: { from?: string; to?: string } | undefined;
      PayRules: undefined;
    }
  }
}

export const payroll: Feature = {
  screens: {
    Payroll: {
      path: 'payroll',
      title: 'Payroll',
      allowed: person => can(person, 'runPayroll'),
      load: () => import('./screens/PayrollScreen'),
      menu: {
        section: 'Team',
        label: 'Payroll',
        icon: 'cash-outline',
        hint: 'Hours, overtime and commission',
      },
    },
    PayRules: {
      path: 'settings/pay',
      title: 'Pay rules',
      allowed: person => can(person, 'runPayroll'),
      load: () => import('./screens/PayRulesScreen'),
      menu: {
        section: 'Settings',
        label: 'Pay rules',
        icon: 'calculator-outline',
        hint: 'Overtime, pay periods and commission',
      },
    },
  },
};
