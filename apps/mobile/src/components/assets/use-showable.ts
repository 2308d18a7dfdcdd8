import type { Asset } from '@junk-journal/records';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { shelfNameOf } from '@/lib/pictures-shelf';
import { accountId, fileShelf } from '@/stores/account';
import { recheckCatalogue, STARTER_CATALOGUE } from '@/stores/catalogue';

const NONE: ReadonlySet<string> = new Set();

/** Which assets have a picture to show: without the server, only those whose files are on the device. */
export function useShowable(isServed: boolean) {
  const { data: shelved = NONE } = useQuery({
    queryKey: ['shelved', accountId()],
    queryFn: async () => new Set(await fileShelf().names()),
    enabled: !isServed,
    gcTime: 0,
  });
  const [broken, setBroken] = useState({ isServed, ids: NONE });
  if (broken.isServed !== isServed) setBroken({ isServed, ids: NONE });

  const canShow = useCallback(
    ({ id }: Asset) =>
      !broken.ids.has(id) &&
      (isServed || STARTER_CATALOGUE.byId.has(id) || shelved.has(shelfNameOf({ assetId: id }))),
    [isServed, shelved, broken],
  );

  // A picture that fails may be the first sign that the server has gone. If it has not, only that tile goes.
  const onBroken = useCallback(
    async ({ id }: { id: string }) => {
      if (isServed && !(await recheckCatalogue())) return;
      setBroken((last) => ({ ...last, ids: new Set(last.ids).add(id) }));
    },
    [isServed],
  );

  return { canShow, onBroken };
}
