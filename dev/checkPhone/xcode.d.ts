/** The part of the untyped `xcode` package that the checks use. */
declare module 'xcode' {
  export interface PbxReference {
    value: string;
  }

  export interface PbxObject {
    isa: string;
    path?: string;
    sourceTree?: string;
    fileRef?: string;
    mainGroup?: string;
    children?: PbxReference[];
    files?: PbxReference[];
    buildPhases?: PbxReference[];
    targets?: PbxReference[];
  }

  interface PbxProject {
    parseSync(): PbxProject;
    /** `objects` is keyed by `isa`, then by object ID. */
    hash: {
      project: {
        rootObject: string;
        objects: Record<string, Record<string, PbxObject>>;
      };
    };
  }

  const xcode: {project(path: string): PbxProject};
  export default xcode;
}
