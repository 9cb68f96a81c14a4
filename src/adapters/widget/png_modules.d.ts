declare module '*.png' {
  /** The id under which Metro registers the asset. */
  const moduleId: number
  export default moduleId
}
