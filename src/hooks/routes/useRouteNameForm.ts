import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { routeFormSchema } from '@/domain/routes/routeName';

interface RouteNameForm {
  control: Control<{ name: string }>;
  isDirty: boolean;
  /** Calls `onValidName` with the trimmed name, or shows the field's error. */
  submitForm: () => void;
}

export function useRouteNameForm(initialName: string, onValidName: (name: string) => void): RouteNameForm {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(routeFormSchema),
    defaultValues: { name: initialName },
    mode: 'onChange',
  });
  return {
    control,
    isDirty: formState.isDirty,
    submitForm: () => void handleSubmit(({ name }) => onValidName(name))(),
  };
}
