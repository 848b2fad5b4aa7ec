export type ImportParamList = {
  Import: undefined;
};

export const importRoutes = <></>;
