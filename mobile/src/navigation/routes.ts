import type { ComponentType } from 'react';

/** Every screen inside a household, with its parameters. Each area adds its own by augmenting this interface. */
export interface Routes {
  Today: undefined;
}

export type RouteName = keyof Routes;

/** The screens that open without parameters. */
export type PlainRouteName = { [Name in RouteName]: undefined extends Routes[Name] ? Name : never }[RouteName];

/** A screen and its parameters as plain data, so that it can ride in a notification or a search result. */
export type Destination = {
  [Name in RouteName]: undefined extends Routes[Name]
    ? { name: Name; params?: Routes[Name] }
    : { name: Name; params: Routes[Name] };
}[RouteName];

export interface ScreenProps<Name extends RouteName> {
  route: { params: Routes[Name] };
}

export type Screens = { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };
