import type { PropsWithChildren, ReactNode } from 'react';
import { Section } from '@/components/ui/Section';

/** Puts a section title above a row of a virtualized list when `isFirstRow` is set. */
export function SectionStart({
  title,
  isFirstRow,
  children,
}: PropsWithChildren<{ title: string; isFirstRow: boolean }>): ReactNode {
  return isFirstRow ? <Section title={title}>{children}</Section> : children;
}
