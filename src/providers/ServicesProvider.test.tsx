import { act, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Text } from 'react-native';
import { createNewRoute } from '@test/factories/routes';
import { openTestServices } from '@test/openTestServices';
import { useRoutes } from '@/hooks/routes/useRoutes';
import { ServicesProvider } from './ServicesProvider';

function RouteCount() {
  return <Text>{useRoutes().data?.length ?? 'Loading'}</Text>;
}

it('serves no cached rows that were deleted while nothing showed them', async () => {
  const { services } = await openTestServices();
  const route = await services.routes.createRoute(createNewRoute());
  const wrapper = (props: PropsWithChildren) => <ServicesProvider services={services} {...props} />;
  await render(<RouteCount />, { wrapper });
  await screen.findByText('1');
  await screen.rerender(<Text>Another screen</Text>);

  await act(() => services.routes.deleteRoute(route.id));
  jest.spyOn(services.routes, 'listRoutes').mockReturnValue(new Promise(() => {}));
  await screen.rerender(<RouteCount />);

  expect(screen.getByText('Loading')).toBeVisible();
});
