export type EditorParamList = {
  EditorHome: undefined;
};

export const editorRoutes = <></>;
