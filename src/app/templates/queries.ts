import { useRead } from '@/app/data/useRead';
import { useWrite } from '@/app/data/useWrite';
import { deleteTemplate, saveTemplate } from '@/core/templates/saveTemplate';
import { getTemplate, listTemplates } from '@/core/templates/templates';

export function useTemplates() {
  return useRead(['templates'], (reader) => listTemplates(reader));
}

export function useTemplate(templateId: string) {
  return useRead(['template', templateId], (reader) => getTemplate(reader, templateId));
}

export function useSaveTemplate() {
  return useWrite(saveTemplate, { inlineErrorFields: ['name'] });
}

export function useDeleteTemplate() {
  return useWrite(deleteTemplate);
}
