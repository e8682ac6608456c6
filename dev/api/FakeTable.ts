import { NotFoundError } from "./route";

import type { Page } from "@/api/pagination";

/** The rows of one resource. It stores and returns them, and knows no business rule. */
export class FakeTable<Row extends { id: string }> {
  rows: Row[] = [];

  constructor(private readonly buildRow: (fields?: Partial<Row>) => Row) {}

  add(fields?: Partial<Row>): Row {
    const row = this.buildRow(fields);
    this.rows.push(row);
    return row;
  }

  get(id: string): Row {
    const row = this.rows.find((candidate) => candidate.id === id);
    if (!row) throw new NotFoundError(`no row has id=${id}`);
    return row;
  }

  getPage(isIncluded: (row: Row) => boolean = () => true): Page<Row> {
    return { next: null, results: this.rows.filter(isIncluded) };
  }

  update(id: string, fields: Partial<Row>): Row {
    return Object.assign(this.get(id), fields);
  }

  delete(id: string): void {
    this.rows.splice(this.rows.indexOf(this.get(id)), 1);
  }
}
