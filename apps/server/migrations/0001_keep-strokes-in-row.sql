-- A usual stroke is a few kilobytes. Up to 8 kB it stays in its row, and is not compressed or moved at each write.
ALTER TABLE "synced_rows" SET (toast_tuple_target = 8160);
