export const roles = ['owner', 'office', 'tech'] as const;
export type Role = (typeof roles)[number];

export const roleLabels: Record<Role, string> = {
  owner: 'Owner',
  office: 'Office',
  tech: 'Technician',
};

/** `yes` starts on, `may` starts off, and `never` cannot be switched on. */
export type Grant = 'yes' | 'may' | 'never';

export const permissions = [
  'writeInvoices',
  'takePayments',
  'changePrices',
  'voidInvoices',
  'seeAllJobs',
  'dispatch',
  'answerLeads',
  'seeAllInvoices',
  'manageParts',
  'refund',
  'seeMoney',
  'runPayroll',
  'manageShop',
] as const;
export type Permission = (typeof permissions)[number];

interface PermissionTerms {
  label: string;
  office: Grant;
  tech: Grant;
  /** Another permission without which this one could do nothing. */
  requires?: Permission;
}

/** The one table behind navigation, rules, routes and tokens. An owner has everything. */
export const permissionTable: Record<Permission, PermissionTerms> = {
  writeInvoices: {
    label: 'Write estimates and invoices',
    office: 'yes',
    tech: 'yes',
  },
  takePayments: { label: 'Take payments', office: 'yes', tech: 'yes' },
  changePrices: {
    label: 'Discount or change a listed price',
    office: 'yes',
    tech: 'may',
  },
  voidInvoices: { label: 'Void invoices', office: 'yes', tech: 'may' },
  seeAllJobs: {
    label: 'See all jobs and customers',
    office: 'yes',
    tech: 'may',
  },
  dispatch: {
    label: 'Book, dispatch and edit customers',
    office: 'yes',
    tech: 'may',
    requires: 'seeAllJobs',
  },
  answerLeads: {
    label: 'Answer leads and customer replies',
    office: 'yes',
    tech: 'may',
  },
  seeAllInvoices: {
    label: 'Work with all invoices, counter sales and warranty claims',
    office: 'yes',
    tech: 'never',
    requires: 'seeAllJobs',
  },
  manageParts: {
    label: 'Manage parts and see their cost',
    office: 'yes',
    tech: 'never',
  },
  refund: {
    label: 'Refund payments',
    office: 'may',
    tech: 'never',
    requires: 'seeAllInvoices',
  },
  seeMoney: {
    label: 'See Money today, reports and exports',
    office: 'may',
    tech: 'never',
    requires: 'seeAllInvoices',
  },
  runPayroll: {
    label: 'Run payroll and see wages and commission',
    office: 'may',
    tech: 'never',
  },
  manageShop: {
    label: 'Manage settings, people and timesheets',
    office: 'never',
    tech: 'never',
  },
};

export function grantOf(role: Role, permission: Permission): Grant {
  return role === 'owner' ? 'yes' : permissionTable[permission][role];
}

export function defaultPermissions(role: Role): Permission[] {
  return permissions.filter(permission => grantOf(role, permission) === 'yes');
}

/** Why a role cannot hold this set of permissions, or null when it can. */
export function permissionProblem(
  role: Role,
  wanted: readonly Permission[],
): string | null {
  for (const permission of wanted) {
    const { label, requires } = permissionTable[permission];
    if (grantOf(role, permission) === 'never') {
      return `“${label}” can never be given to the ${roleLabels[role]} role.`;
    }
    if (requires && !wanted.includes(requires)) {
      return `“${label}” also needs “${permissionTable[requires].label}”.`;
    }
  }
  return null;
}
