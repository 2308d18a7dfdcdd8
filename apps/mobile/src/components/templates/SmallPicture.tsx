import type { ComponentProps } from 'react';
import { useTemplateContent } from '@/stores/template-content';
import { TemplatePicture } from './TemplatePicture';

/** The first page of a template that is in use, and so on the device. */
export function SmallPicture(props: Omit<ComponentProps<typeof TemplatePicture>, 'page'>) {
  const { data } = useTemplateContent(props.entry, true);
  return <TemplatePicture {...props} page={data?.pages[0]} />;
}
