import type { ComponentProps } from 'react';
import { ColourDot } from '@/components/pickers/ColourDot';
import { ColourPicker, type ColourPickerProps } from '@/components/pickers/ColourPicker';
import { PreviewSlider } from '@/components/pickers/PreviewSlider';
import type { IconName } from '@/components/ui';
import type { Property } from './Inspector';

export const colourDot = (colour: string | null) => <ColourDot colour={colour} size={22} />;

/** A new `key` lays the swatches out afresh, with the current colour first. */
export const colourProperty = (label: string, picker: ColourPickerProps, key?: string): Property => ({
  label,
  icon: colourDot(picker.value),
  control: <ColourPicker key={key} label={label} {...picker} />,
});

export const sliderProperty = (
  label: string,
  icon: IconName,
  slider: Omit<ComponentProps<typeof PreviewSlider>, 'label'>,
): Property => ({ label, icon, control: <PreviewSlider label={label} {...slider} /> });

interface ShareChanges {
  onChange: (share: number) => void;
  onPreview?: (share: number) => void;
}

/** It stops short of nothing, since what cannot be seen cannot be found again. */
export const opacityProperty = (opacity: number, { onChange, onPreview }: ShareChanges): Property =>
  sliderProperty('Opacity', 'contrast-outline', {
    value: opacity * 100,
    min: 5,
    max: 100,
    unit: '%',
    onChange: (percent) => onChange(percent / 100),
    onPreview: (percent) => onPreview?.(percent / 100),
  });
