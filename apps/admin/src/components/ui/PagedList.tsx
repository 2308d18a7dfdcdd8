import type { ReactNode } from 'react';
import type { Paged } from '../../lib/server-data';
import { Button } from './Button';
import { Failure } from './Failure';

interface PagedListProps<Item> {
  paged: Paged<Item>;
  empty: string;
  children: (item: Item) => ReactNode;
}

export function PagedList<Item extends { id: string }>({ paged, empty, children }: PagedListProps<Item>) {
  const { data, error, offset, limit, goTo } = paged;
  if (error) return <Failure error={error} />;
  if (!data) return <p className="text-soft">Loading</p>;
  if (data.total === 0) return <p className="text-soft">{empty}</p>;
  return (
    <>
      <ul className="grid grid-cols-[repeat(auto-fill,minmax(min(16rem,100%),1fr))] gap-3">
        {data.items.map((item) => (
          <li key={item.id} className="card flex flex-col gap-2 wrap-anywhere">
            {children(item)}
          </li>
        ))}
      </ul>
      <div className="flex flex-wrap items-center justify-center gap-3 text-sm text-soft tabular-nums">
        <Button disabled={offset === 0} onClick={() => goTo(offset - limit)}>
          Previous
        </Button>
        {offset + 1} to {offset + data.items.length} of {data.total}
        <Button disabled={offset + limit >= data.total} onClick={() => goTo(offset + limit)}>
          Next
        </Button>
      </div>
    </>
  );
}
