import { checkDeposit, type Package, type PackageEdit } from '@dancecard/domain/business';
import type { Queries } from '../platform/database';
import { enforce, notFound } from '../platform/errors';

const PACKAGES = 'select id, tier, name, price, deposit, hours, description, active from packages';

export function listPackages(db: Queries): Promise<Package[]> {
  return db.rows(`${PACKAGES} order by tier`, []);
}

export async function readPackage(db: Queries, id: string): Promise<Package> {
  const found = await db.maybeOne<Package>(`${PACKAGES} where id = $1`, [id]);
  if (!found) throw notFound('Package');
  return found;
}

export async function editPackage(tx: Queries, id: string, edit: PackageEdit): Promise<Package> {
  await tx.run('select from packages where id = $1 for no key update', [id]);
  const edited = { ...(await readPackage(tx, id)), ...edit };
  enforce(checkDeposit(edited));
  const { name, price, deposit, hours, description, active } = edited;
  await tx.run(
    'update packages set name = $2, price = $3, deposit = $4, hours = $5, description = $6, active = $7 where id = $1',
    [id, name, price, deposit, hours, description, active],
  );
  return edited;
}
