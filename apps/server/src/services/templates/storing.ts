import { BUILT_IN_TEMPLATES } from '@junk-journal/catalogue';
import type { TemplateContent } from '@junk-journal/records';
import { sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { templates } from '../../db/schema';
import { sha256 } from '../../lib/hash';
import { HttpProblem } from '../../lib/problems';

/** The columns that follow from a template's content. */
export function outlineOf(content: TemplateContent) {
  const [first] = content.pages;
  if (!first) throw new HttpProblem(400, 'invalid', 'A template needs at least one page');
  const text = JSON.stringify(content);
  return {
    previewKey: sha256(text),
    contentBytes: Buffer.byteLength(text),
    cover: content.cover ?? null,
    paper: first.background,
    pageCount: content.pages.length,
  };
}

/** Adds the built-in templates that the table lacks. Of the others, it leaves alone all that curators can change. */
export async function seedTemplates(db: Db): Promise<void> {
  const now = Date.now();
  const rows = BUILT_IN_TEMPLATES.map(({ content, ...labels }, place) => ({
    ...labels,
    ...outlineOf(content),
    // A millisecond apart, so that they are listed in the catalogue's order.
    publishedAt: new Date(now - place),
  }));
  await db
    .insert(templates)
    .values(rows)
    .onConflictDoUpdate({
      target: templates.id,
      set: {
        previewKey: sql`excluded.preview_key`,
        contentBytes: sql`excluded.content_bytes`,
        cover: sql`excluded.cover`,
        paper: sql`excluded.paper`,
        pageCount: sql`excluded.page_count`,
      },
    });
}
