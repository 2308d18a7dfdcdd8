import type { Cover } from '@junk-journal/records';
import { useController, type Control } from 'react-hook-form';
import { ColourPicker } from '@/components/pickers/ColourPicker';
import { Segments, type Option } from '@/components/ui';
import { CoverPictureField } from './CoverPictureField';
import { GradientField } from './GradientField';
import type { JournalFormValues } from './journal-form';

interface CoverFieldsProps {
  control: Control<JournalFormValues>;
}

const COVER_TYPES: Option<Cover['coverType']>[] = [
  { value: 'colour', label: 'Colour' },
  { value: 'gradient', label: 'Gradient' },
  { value: 'image', label: 'Image' },
];

export function CoverFields({ control }: CoverFieldsProps) {
  const type = useController({ control, name: 'coverType' }).field;
  const colour = useController({ control, name: 'coverColour' }).field;
  const gradient = useController({ control, name: 'coverGradient' }).field;
  const picture = useController({ control, name: 'coverImageKey' });
  return (
    <>
      <Segments label="Cover" options={COVER_TYPES} value={type.value} onChange={type.onChange} />
      {type.value === 'colour' && (
        <ColourPicker label="Cover colour" lead="Vintage" value={colour.value} onChange={colour.onChange} />
      )}
      {type.value === 'gradient' && <GradientField value={gradient.value} onChange={gradient.onChange} />}
      {type.value === 'image' && (
        <CoverPictureField error={picture.fieldState.error?.message} onChange={picture.field.onChange} />
      )}
    </>
  );
}
