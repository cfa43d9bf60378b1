import type { ReactElement } from 'react';

import { Section } from './Heading';
import { ListGroup, ListRow, type ListRowProps } from './List';

export interface ListSection {
  title: string;
  rows: ListRowProps[];
}

/** The titled groups of rows of an information page. */
export function ListSections({ sections }: { sections: ListSection[] }): ReactElement[] {
  return sections.map(({ title, rows }) => (
    <Section key={title} title={title}>
      <ListGroup>
        {rows.map((row) => (
          <ListRow key={row.label} {...row} />
        ))}
      </ListGroup>
    </Section>
  ));
}
