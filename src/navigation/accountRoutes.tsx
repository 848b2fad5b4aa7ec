export type AccountParamList = {
  SignIn: undefined;
  SignInLink: { token: string };
  Profile: undefined;
};

export const savedTab = <></>;

export const accountRoutes = <></>;
