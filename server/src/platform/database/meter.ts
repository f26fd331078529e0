import {
  PrimitiveValueListNode,
  TableNode,
  ValueNode,
  ValuesNode,
  type InsertQueryNode,
  type KyselyPlugin,
  type OperationNode,
  type PluginTransformQueryArgs,
  type PluginTransformResultArgs,
  type QueryResult,
  type RootOperationNode,
  type UnknownRow,
} from 'kysely';

import type { Tables } from './tables';

/** What a row takes beside its text: its numbers, its header and its entries in indexes. */
export const ROW_BYTES = 200;

/** A search index is some times the size of its text, and takes only so much of a tender's. */
const searchIndex = { tables: new Set<unknown>(['tenders', 'items']), timesText: 4, mostText: 250_000 };

const tableOf = (node: OperationNode | undefined): keyof Tables | undefined =>
  node && TableNode.is(node) ? (node.table.identifier.name as keyof Tables) : undefined;

const valueOf = (node: OperationNode): unknown => (ValueNode.is(node) ? node.value : undefined);

const textBytes = (values: readonly unknown[]): number =>
  values.reduce<number>((sum, value) => sum + (typeof value === 'string' ? Buffer.byteLength(value) : 0), 0);

/**
 * Estimates what one transaction stores, from the values that its statements carry, so a new table or action is
 * counted without being named here. It never looks at what a statement matched, which may depend on sealed bids.
 * Prepared queries and `insert … select` pass it by.
 */
export class Meter implements KyselyPlugin {
  /** By tender. A row that names none counts under the one that the transaction is about. */
  readonly bytesByTender = new Map<string, number>();
  /** Of the files that were attached. */
  fileBytes = 0;
  readonly insertedInto = new Set<keyof Tables | undefined>();
  readonly deletedFrom = new Set<keyof Tables | undefined>();

  constructor(readonly tenderId = '') {}

  get bytes(): number {
    return [...this.bytesByTender.values()].reduce((sum, bytes) => sum + bytes, 0);
  }

  add(bytes: number, tenderId = this.tenderId): void {
    this.bytesByTender.set(tenderId, (this.bytesByTender.get(tenderId) ?? 0) + bytes);
  }

  transformQuery({ node }: PluginTransformQueryArgs): RootOperationNode {
    if (node.kind === 'InsertQueryNode') this.noteInsert(node);
    if (node.kind === 'UpdateQueryNode') this.add(textBytes((node.updates ?? []).map(({ value }) => valueOf(value))));
    if (node.kind === 'DeleteQueryNode') this.deletedFrom.add(tableOf(node.from.froms[0]));
    return node;
  }

  transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    return Promise.resolve(result);
  }

  private noteInsert({ into, columns = [], values }: InsertQueryNode): void {
    const table = tableOf(into);
    this.insertedInto.add(table);
    if (!values || !ValuesNode.is(values)) return;
    const names = columns.map(({ column }) => column.name);
    const tenderColumn = names.indexOf(table === 'tenders' ? 'id' : 'tenderId');
    let indexable = searchIndex.tables.has(table) ? searchIndex.mostText : 0;
    for (const list of values.values) {
      const row = PrimitiveValueListNode.is(list) ? list.values : list.values.map(valueOf);
      const text = textBytes(row);
      const indexed = Math.min(text, indexable);
      indexable -= indexed;
      this.add(ROW_BYTES + text + indexed * searchIndex.timesText, row[tenderColumn] as string | undefined);
      if (table === 'attachments') this.fileBytes += Number(row[names.indexOf('sizeBytes')]);
    }
  }
}
