/** A pinhole projection onto the window above the glareshield, shared by the scene and the HUD. */
export interface ViewGeometry {
  widthPt: number;
  heightPt: number;
  /** A ray at angle a from the boresight lands `focalPt * tan(a)` from the boresight point. */
  focalPt: number;
  /** Where the aircraft's nose points, from the window's top edge. It is centred sideways. */
  boresightYPt: number;
}
