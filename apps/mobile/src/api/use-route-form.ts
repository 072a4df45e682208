import { valibotResolver } from '@hookform/resolvers/valibot';
import { ROUTES, type RouteInput, type RouteName } from '@streetball/core/contract/routes';
import { useForm, type DefaultValues, type FieldValues, type Resolver, type UseFormReturn } from 'react-hook-form';

export type FormValues<Name extends RouteName> = RouteInput<Name> & FieldValues;

/** For `setValue` on behalf of a control: the form becomes dirty and the field's error updates. */
export const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** A form whose values are the input of a route, validated by the schema that the server uses. */
export function useRouteForm<Name extends RouteName>(
  name: Name,
  defaultValues: DefaultValues<FormValues<Name>>,
): UseFormReturn<FormValues<Name>> {
  // The compiler cannot relate the schema to the value type through the generic route name.
  const resolver = valibotResolver(ROUTES[name].input as never) as Resolver<FormValues<Name>>;
  return useForm<FormValues<Name>>({ resolver, defaultValues });
}
