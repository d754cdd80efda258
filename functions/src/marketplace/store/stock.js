import { RequestError } from '../../domain/request-error.js';

/** Returns the inventory fields of a product. `soldCount` includes reserved units. */
export function getStockFields(suppliedCount, soldCount) {
  return { soldCount, stock: Math.max(0, suppliedCount - soldCount) };
}

/** Returns the snapshot of each item's product. `reader` is the database or a transaction. */
export function readProducts({ db }, reader, items) {
  return reader.getAll(...items.map(({ productId }) => db.doc(`products/${productId}`)));
}

/** Throws OUT_OF_STOCK for the first of `items` whose `qty` exceeds the stock of its product. */
export function assertInStock(items, productSnapshots) {
  for (const [index, { productId, qty }] of items.entries()) {
    const stock = productSnapshots[index].get('stock') ?? 0;
    if (qty > stock) {
      const message = `qty ${qty} of ${productId} exceeds stock ${stock}`;
      throw new RequestError('OUT_OF_STOCK', message, { productId, stock });
    }
  }
}

function addSoldUnits(dbTransaction, productSnapshot, unitCount) {
  const { suppliedCount, soldCount } = productSnapshot.data();
  dbTransaction.update(productSnapshot.ref, getStockFields(suppliedCount, soldCount + unitCount));
}

/** Takes `items` out of stock, or throws if one is short. */
export async function reserveStock(context, dbTransaction, items) {
  const snapshots = await readProducts(context, dbTransaction, items);
  assertInStock(items, snapshots);
  for (const [index, { qty }] of items.entries()) {
    addSoldUnits(dbTransaction, snapshots[index], qty);
  }
}

/** Puts `items` back in stock. A deleted product must not block a release or a refund. */
export async function releaseStock(context, dbTransaction, items) {
  const snapshots = await readProducts(context, dbTransaction, items);
  for (const [index, { qty }] of items.entries()) {
    if (snapshots[index].exists) addSoldUnits(dbTransaction, snapshots[index], -qty);
  }
}
