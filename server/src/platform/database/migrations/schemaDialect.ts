import type { SearchedTable } from '../database';

/** The parts of a migration that the two databases spell differently. */
export interface SchemaDialect {
  /** The type of a primary key that numbers itself. */
  rowNumber: string;
  /** The kind of generated column that can be added to a table with rows. */
  addable: string;
  /** Ends the columns of an index that a search walks, so that it need not read the rows that do not match. */
  searched: string;
  /** Statements that give the table's `searchText` a trigram index. */
  searchIndex: (table: SearchedTable) => string[];
}
