import { zodResolver } from '@hookform/resolvers/zod';
import { ownTemplateSchema } from '@junk-journal/records';
import { useForm } from 'react-hook-form';

const resolver = zodResolver(ownTemplateSchema.pick({ title: true }));

export const useTitleForm = (title: string) => useForm({ resolver, defaultValues: { title } });
