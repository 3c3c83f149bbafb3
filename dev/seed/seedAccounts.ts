import path from 'node:path';

import type { BackendContext } from '@gablebid/backend/src/context';
import { buildMediaKey, type Member, type Role } from '@gablebid/domain';
import sharp from 'sharp';

import { DEMO_PASSWORD, getDemoLogins } from './demoLogins';
import { saveDocuments, type DemoCompany } from './seedContext';
import { buildMember, buildOrganization } from '../testing/builders/coreBuilders';

const TERMS = [
  'The deposit is due on acceptance and the balance on completion.',
  'Hidden damage found during the work is priced in a written change order before we repair it.',
  'We protect the work area and remove our debris every day.',
].join('\n');

async function seedMember(
  { auth, db }: BackendContext,
  orgId: string,
  role: Role,
): Promise<Member> {
  const userId = `${orgId}-${role}`;
  const login = getDemoLogins(orgId)[role];
  await auth.deleteUsers([userId]);
  await auth.createUser({
    uid: userId,
    email: login.email,
    emailVerified: true,
    password: DEMO_PASSWORD,
  });
  await auth.setCustomUserClaims(userId, { orgId, role });
  const member = buildMember({ ...login, userId, orgId, role });
  await saveDocuments(db, 'members', [member]);
  return member;
}

async function uploadLogo({ objectStore }: BackendContext, orgId: string): Promise<string> {
  const key = buildMediaKey('organizations', { id: orgId, orgId }, 'logo.png');
  const png = await sharp(path.join(__dirname, 'media/logo.svg')).png().toBuffer();
  await objectStore.putObject(key, png, 'image/png');
  return key;
}

export async function seedAccounts(
  context: BackendContext,
  orgId: string,
): Promise<Omit<DemoCompany, 'projects'>> {
  const organization = buildOrganization({
    id: orgId,
    name: 'Northline Home Services',
    trades: ['roofing', 'exteriors', 'painting', 'flooring'],
    phone: '(303) 555-0110',
    email: 'office@northline.example',
    address: '2200 Foundry Way, Denver, CO 80216',
    licenseNumber: 'CO-248817',
    logoKey: await uploadLogo(context, orgId),
    taxPct: 8.25,
    terms: TERMS,
  });
  await saveDocuments(context.db, 'organizations', [organization]);
  const [member, teammate] = await Promise.all([
    seedMember(context, orgId, 'admin'),
    seedMember(context, orgId, 'member'),
  ]);
  return { organization, member, teammate };
}
