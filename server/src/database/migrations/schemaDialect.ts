import type { SearchedTable } from '../database';

/** The parts of a migration that the two databases spell differently. */
export interface SchemaDialect {
  /** The type of a primary key that numbers itself. */
  rowNumber: string;
  /** Statements that give the table's `searchText` a trigram index. */
  searchIndex: (table: SearchedTable) => string[];
}
