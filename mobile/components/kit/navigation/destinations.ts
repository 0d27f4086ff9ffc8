import { OFFICE_ROLES, ROLES, type Role } from '@emw/core/records/define';
import { useUnreadCount } from '@/components/kit/notifications/inbox';
import { useAttentionCount } from '@/components/kit/sync/useBacklog';
import * as icons from '@/constants/icons';

export const GROUPS = ['Work', 'Register', 'Business', 'Workspace'] as const;

export interface Destination {
  href: string;
  label: string;
  /** For the dock, where about nine letters fit. */
  shortLabel?: string;
  icon: icons.IconType;
  group: (typeof GROUPS)[number];
  /** Who may open it; everyone unless given. */
  roles?: readonly Role[];
  /** Who has it in the phone's dock. Everyone else finds it under More. */
  tabFor?: readonly Role[];
  /** Among the first to move under More when the side rail is too short for all. */
  occasional?: true;
  /** Other addresses that belong to it, such as `/sites` to Customers. */
  covers?: readonly string[];
  /** A hook for the number of things that wait there. */
  useCount?: () => number;
}

/** The one list behind the side rail, the dock and the More screen. */
const DESTINATIONS: readonly Destination[] = [
  // Work
  { href: '/day', label: 'My day', icon: icons.SunIcon, group: 'Work', tabFor: ROLES },
  {
    href: '/queue',
    label: 'Queue',
    icon: icons.InboxIcon,
    group: 'Work',
    roles: OFFICE_ROLES,
    tabFor: OFFICE_ROLES,
  },
  {
    href: '/planner',
    label: 'Planner',
    icon: icons.CalendarDaysIcon,
    group: 'Work',
    roles: OFFICE_ROLES,
    tabFor: OFFICE_ROLES,
  },
  { href: '/requests', label: 'Requests', icon: icons.ClipboardListIcon, group: 'Work' },
  { href: '/parts', label: 'Parts', icon: icons.PackageIcon, group: 'Work', roles: OFFICE_ROLES },
  {
    href: '/notifications',
    label: 'Notifications',
    icon: icons.BellIcon,
    group: 'Work',
    useCount: useUnreadCount,
  },
  {
    href: '/sync',
    label: 'Sync center',
    shortLabel: 'Sync',
    icon: icons.RefreshCwIcon,
    group: 'Work',
    tabFor: ROLES,
    covers: ['/conflicts'],
    useCount: useAttentionCount,
  },

  // Register
  {
    href: '/customers',
    label: 'Customers',
    icon: icons.BuildingIcon,
    group: 'Register',
    tabFor: ROLES,
    covers: ['/sites'],
  },
  { href: '/equipment', label: 'Units', icon: icons.WrenchIcon, group: 'Register' },
  {
    href: '/maintenance-plans',
    label: 'Maintenance plans',
    occasional: true,
    icon: icons.RepeatIcon,
    group: 'Register',
  },
  { href: '/search', label: 'Search', icon: icons.SearchIcon, group: 'Register' },
  {
    href: '/scan',
    label: 'Scan QR',
    occasional: true,
    shortLabel: 'Scan',
    icon: icons.ScanLineIcon,
    group: 'Register',
    tabFor: ['technician'],
  },
  {
    href: '/templates',
    label: 'Templates',
    occasional: true,
    icon: icons.ListChecksIcon,
    group: 'Register',
  },
  {
    href: '/removed',
    label: 'Removed',
    occasional: true,
    icon: icons.TrashIcon,
    group: 'Register',
    roles: OFFICE_ROLES,
  },
  {
    href: '/import',
    label: 'Import and export',
    occasional: true,
    icon: icons.UploadIcon,
    group: 'Register',
    roles: OFFICE_ROLES,
  },

  // Business
  {
    href: '/indicators',
    label: 'Indicators',
    icon: icons.ChartColumnIcon,
    group: 'Business',
    roles: OFFICE_ROLES,
  },
  {
    href: '/invoicing',
    label: 'Invoicing',
    icon: icons.ReceiptIcon,
    group: 'Business',
    roles: OFFICE_ROLES,
  },
  {
    href: '/evidence',
    label: 'Evidence packs',
    occasional: true,
    icon: icons.ShieldCheckIcon,
    group: 'Business',
    roles: OFFICE_ROLES,
  },
  {
    href: '/proposals',
    label: 'Proposals',
    icon: icons.FileTextIcon,
    group: 'Business',
    roles: OFFICE_ROLES,
  },

  // Workspace
  {
    href: '/team',
    label: 'Team',
    occasional: true,
    icon: icons.UsersIcon,
    group: 'Workspace',
    roles: ['owner'],
  },
  {
    href: '/settings',
    label: 'Settings',
    occasional: true,
    icon: icons.SettingsIcon,
    group: 'Workspace',
    roles: ['owner'],
  },
  {
    href: '/subscription',
    label: 'Subscription',
    occasional: true,
    icon: icons.CreditCardIcon,
    group: 'Workspace',
    roles: ['owner'],
  },
  {
    href: '/help',
    label: 'Help',
    occasional: true,
    icon: icons.CircleQuestionMarkIcon,
    group: 'Workspace',
  },
];

export const MORE: Destination = {
  href: '/more',
  label: 'More',
  icon: icons.LayoutGridIcon,
  group: 'Workspace',
  covers: ['/account', '/restore'],
  // On a phone, Notifications is under More.
  useCount: useUnreadCount,
};

const TABS_BESIDE_MORE = 4;

export const destinationsFor = (role: Role): Destination[] =>
  DESTINATIONS.filter(({ roles = ROLES }) => roles.includes(role));

export const tabsFor = (role: Role): Destination[] =>
  destinationsFor(role)
    .filter(({ tabFor }) => tabFor?.includes(role))
    .slice(0, TABS_BESIDE_MORE);

export function railFor(role: Role, room: number): Destination[] {
  const all = destinationsFor(role);
  const kept = [...all]
    .sort((one, other) => Number(!!one.occasional) - Number(!!other.occasional))
    .slice(0, room);
  return all.filter((destination) => kept.includes(destination));
}

const isWithin = (path: string, { href, covers = [] }: Destination): boolean =>
  [href, ...covers].some((root) => `${path}/`.startsWith(`${root}/`));

/** The shortcut that an address belongs to. Whatever else has a place in the list belongs to More. */
export const currentOf = (path: string, shortcuts: Destination[]): Destination | undefined =>
  shortcuts.find((shortcut) => isWithin(path, shortcut)) ??
  ([...DESTINATIONS, MORE].some((destination) => isWithin(path, destination)) ? MORE : undefined);

export const inGroups = (
  destinations: Destination[],
): { title: string; members: Destination[] }[] =>
  GROUPS.map((title) => ({
    title,
    members: destinations.filter(({ group }) => group === title),
  })).filter(({ members }) => members.length > 0);
