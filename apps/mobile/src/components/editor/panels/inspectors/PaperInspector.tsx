import { paperCoverOf } from '@junk-journal/canvas';
import type { Background } from '@junk-journal/records';
import { changing, removing } from '@junk-journal/rules';
import { dequal } from 'dequal/lite';
import { PAPER_FIELD_LABELS, PaperField } from '@/components/pickers/PaperField';
import { PaperTypes } from '@/components/pickers/PaperTypes';
import { perform, preview, useEditorPage, usePageElements } from '@/stores/editor';
import { Inspector, type Property } from './Inspector';
import { colourDot } from './properties';

interface PaperInspectorProps {
  onChoosePicture: () => void;
}

export function PaperInspector({ onChoosePicture }: PaperInspectorProps) {
  const page = useEditorPage();
  const cover = paperCoverOf(usePageElements());
  if (!page) return null;
  const picture: Property = { label: 'Picture', icon: 'image-outline', onPress: onChoosePicture };
  // The paper's own controls would seem to do nothing.
  if (cover) {
    const uncover = () => void perform([removing('element', cover)]);
    return (
      <Inspector
        key="covered"
        label="Paper"
        properties={[
          { ...picture, label: 'Change picture' },
          { label: 'Back to plain paper', icon: 'document-outline', onPress: uncover },
        ]}
      />
    );
  }

  const paper = page.background;
  const editsFor = (background: Background) =>
    dequal(background, paper) ? [] : [changing('page', page, { background })];
  const choice = {
    value: paper,
    onChange: (next: Background) => void perform(editsFor(next)),
    onPreview: (next: Background) => preview(editsFor(next)),
  };
  const property = (field: keyof typeof PAPER_FIELD_LABELS, icon: Property['icon']): Property => ({
    label: PAPER_FIELD_LABELS[field],
    icon,
    control: <PaperField field={field} {...choice} />,
  });
  const hasLines = paper.type !== 'solid';
  return (
    <Inspector
      label="Paper"
      mayCoverPage
      opened={PAPER_FIELD_LABELS.colour}
      properties={[
        property('colour', colourDot(paper.colour)),
        hasLines && property('spacing', 'apps-outline'),
        hasLines && property('lineColour', colourDot(paper.lineColour)),
        picture,
      ]}
      base={<PaperTypes {...choice} />}
    />
  );
}
