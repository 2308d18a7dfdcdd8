import type { ElementKind, ElementOf, PageElement } from '@junk-journal/records';
import { changing, type Edit } from '@junk-journal/rules';
import { dequal } from 'dequal/lite';
import { notifyError } from '@/components/ui';
import { perform, preview, rememberTextStyle, restyling, selectedElements } from '@/stores/editor';

type PayloadOf<Kind extends ElementKind> = ElementOf<Kind>['payload'];

async function restyled(element: PageElement, fields: object): Promise<Edit[]> {
  const payload = { ...element.payload, ...fields };
  if (dequal(payload, element.payload)) return [];
  if (element.kind === 'text') return [await restyling(element, fields)];
  return [changing('element', element, { payload } as Partial<PageElement>)];
}

function settle(edits: Edit[]): void {
  perform(edits);
  const [first] = selectedElements();
  if (edits.length > 0 && first?.kind === 'text') rememberTextStyle(first.payload);
}

/** A control's handlers for the selected elements of a kind: it previews as it moves, then makes one step of undo. */
export function restyle<Kind extends ElementKind, Value>(
  kind: Kind,
  fieldsFor: (value: Value, payload: PayloadOf<Kind>, id: string) => Partial<PayloadOf<Kind>>,
) {
  const apply = (show: (edits: Edit[]) => unknown) => (value: Value) => {
    const elements = selectedElements().filter(
      (element): element is ElementOf<Kind> => element.kind === kind,
    );
    Promise.all(
      elements.map((element) =>
        restyled(element, fieldsFor(value, element.payload as PayloadOf<Kind>, element.id)),
      ),
    )
      .then((edits) => show(edits.flat()))
      .catch(notifyError);
  };
  return { onChange: apply(settle), onPreview: apply(preview) };
}
