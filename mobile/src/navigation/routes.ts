import type { ComponentType } from 'react';

/** Every screen inside a household, with its parameters. Each area adds its own by augmenting this interface. */
export interface Routes {
  Today: undefined;
}

export type RouteName = keyof Routes;

/** The screens that open without parameters. */
export type PlainRouteName = { [Name in RouteName]: undefined extends Routes[Name] ? Name : never }[RouteName];

type RouteDestination = {
  [Name in RouteName]: undefined extends Routes[Name]
    ? { name: Name; params?: Routes[Name] }
    : { name: Name; params: Routes[Name] };
}[RouteName];

// TypeScript matches `{ name: PlainRouteName }` to the members of a union for at most 25 names.
type PlainDestination = { name: PlainRouteName; params?: undefined };

/** A screen and its parameters as serialisable data, for notifications and search results. */
export type Destination = RouteDestination | PlainDestination;

export interface ScreenProps<Name extends RouteName> {
  route: { params: Routes[Name] };
}

export type Screens = { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };
