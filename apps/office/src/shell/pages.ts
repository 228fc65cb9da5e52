import type { OfficeRoute } from '@harvest/domain/office';
import { officeRoutes } from '@harvest/domain/office';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import {
  Banknote,
  Calendar,
  FileText,
  History,
  Inbox,
  MapPin,
  Package,
  Settings,
  Smartphone,
  Sun,
  Users,
} from 'lucide-react';
import type { LucideIcon } from 'lucide-react';

import { may, type User } from '@harvest/domain';

export interface MenuPage {
  path: string;
  label: MessageDescriptor;
  icon: LucideIcon;
  /** The route that it reads. Whoever may call that may see the page. */
  reads: OfficeRoute;
}

const PAGES: MenuPage[] = [
  { path: '/today', label: msg`Today`, icon: Sun, reads: officeRoutes.getToday },
  {
    path: '/instructions',
    label: msg`Instructions`,
    icon: Calendar,
    reads: officeRoutes.listPlanned,
  },
  { path: '/workers', label: msg`Workers`, icon: Users, reads: officeRoutes.listWorkers },
  { path: '/blocks', label: msg`Blocks`, icon: MapPin, reads: officeRoutes.listBlocks },
  { path: '/bins', label: msg`Bins`, icon: Package, reads: officeRoutes.findBins },
  { path: '/review', label: msg`Review`, icon: Inbox, reads: officeRoutes.listMatters },
  { path: '/reports', label: msg`Reports`, icon: FileText, reads: officeRoutes.getReport },
  { path: '/pay', label: msg`Pay`, icon: Banknote, reads: officeRoutes.getPaySheet },
  { path: '/audit', label: msg`Audit trail`, icon: History, reads: officeRoutes.listAudit },
  { path: '/phones', label: msg`Phones`, icon: Smartphone, reads: officeRoutes.listPhones },
  { path: '/accounts', label: msg`Accounts`, icon: Settings, reads: officeRoutes.listAccounts },
];

/** The pages in this user's menu. */
export function pagesFor(user: User): MenuPage[] {
  return PAGES.filter(
    ({ reads: { access } }) =>
      typeof access === 'string' || access.some((permission) => may(user, permission)),
  );
}
