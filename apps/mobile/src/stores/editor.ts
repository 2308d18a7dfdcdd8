export * from './editor-actions';
export * from './editor-brush';
export { hasRoomFor } from './editor-history';
export * from './editor-selection';
export {
  elementById,
  pageElements,
  paperOf,
  selectedElements,
  shownElements,
  useEditor,
  useEditorPage,
  usePageElements,
  useSelectedElements,
  type EditorState,
  type EditorTool,
} from './editor-state';
export {
  editText,
  finishText,
  rememberTextStyle,
  restyling,
  saveTyping,
  startText,
  typeText,
  writeInDay,
} from './editor-text';
