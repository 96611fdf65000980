export type ComplexRouteParams = {complexId: string};
