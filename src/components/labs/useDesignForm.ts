import type { UnknownAction } from '@reduxjs/toolkit';
import { useState } from 'react';
import type { z } from 'zod';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import type { RootState } from '../../redux/store';
import type { NamedDesign } from '../../services/labs/designRecord';
import { useForm, type Form } from '../ui/useForm';

export interface DesignCollection<Design> {
  selectAll(state: RootState): Design[];
  saved(design: Design): UnknownAction;
  removed(id: string): UnknownAction;
}

export interface DesignForm<Design> extends Form<Design> {
  /** Whether the saved design is the one on screen. */
  upToDate: boolean;
  save(design: Design): void;
}

function unusedName(wanted: string, designs: NamedDesign[]): string {
  const taken = new Set(designs.map(({ name }) => name));
  let name = wanted;
  for (let n = 2; taken.has(name); n++) name = `${wanted} ${n}`;
  return name;
}

/** The form for the design saved under `id`, or for `blank` if there is none. Key its owner by id. */
export function useDesignForm<Design extends NamedDesign>(
  collection: DesignCollection<NoInfer<Design>>,
  schema: z.ZodType<Design>,
  id: string,
  blank: Omit<NoInfer<Design>, 'id'>,
): DesignForm<Design> {
  const dispatch = useAppDispatch();
  const designs = useAppSelector(collection.selectAll);
  const stored = designs.find((design) => design.id === id);
  const [fresh] = useState(
    () => ({ ...blank, id, name: unusedName((blank as Design).name, designs) }) as Design,
  );
  const form = useForm(schema, stored ?? fresh);
  return {
    ...form,
    upToDate: stored !== undefined && !form.dirty,
    save(design) {
      dispatch(collection.saved(design));
      form.reset();
    },
  };
}
