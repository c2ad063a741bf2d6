import {randomUUID} from 'node:crypto';
import {
  DomainError,
  FOLDER_LIMITS,
  FOLDER_PATH_SEPARATOR,
  normalizeSearchText,
  type Folder,
} from '@lendcrate/domain';
import type {FolderRow} from './tables';

const nameCollator = new Intl.Collator('en', {numeric: true});

/** The folders of one group, indexed by parent and name. */
export class FolderTree {
  private readonly rowsById = new Map<string, FolderRow>();
  private readonly childrenByParentId = new Map<
    string | null,
    Map<string, FolderRow>
  >();

  constructor(
    private readonly groupId: string,
    rows: FolderRow[],
  ) {
    rows.forEach(row => this.indexRow(row));
  }

  private indexRow(row: FolderRow): void {
    const siblings = this.childrenByParentId.get(row.parentId) ?? new Map();
    this.childrenByParentId.set(
      row.parentId,
      siblings.set(row.normalizedName, row),
    );
    this.rowsById.set(row.id, row);
  }

  findFolder(folderId: string): FolderRow | undefined {
    return this.rowsById.get(folderId);
  }

  findChild(parentId: string | null, name: string): FolderRow | undefined {
    return this.childrenByParentId
      .get(parentId)
      ?.get(normalizeSearchText(name));
  }

  listChildren(parentId: string | null): FolderRow[] {
    return [...(this.childrenByParentId.get(parentId)?.values() ?? [])].sort(
      (first, second) =>
        nameCollator.compare(first.name, second.name) ||
        first.id.localeCompare(second.id),
    );
  }

  /** Depth first, with siblings by name. */
  listDescendants(parentId: string | null): FolderRow[] {
    return this.listChildren(parentId).flatMap(row => [
      row,
      ...this.listDescendants(row.id),
    ]);
  }

  /** The names from the top level down to folderId. */
  listPathNames(folderId: string | null): string[] {
    const row = folderId === null ? undefined : this.findFolder(folderId);
    return row ? [...this.listPathNames(row.parentId), row.name] : [];
  }

  /** The number of levels from folderId to its deepest descendant, both included. */
  getHeight(folderId: string): number {
    return (
      1 +
      Math.max(
        0,
        ...this.listChildren(folderId).map(({id}) => this.getHeight(id)),
      )
    );
  }

  /** Returns the row to insert. Throws 409 when the group has FOLDER_LIMITS.countPerGroup folders. */
  addFolder(parentId: string | null, name: string): FolderRow {
    const maximum = FOLDER_LIMITS.countPerGroup;
    if (this.rowsById.size >= maximum) {
      throw new DomainError(
        'folder_limit_reached',
        `groupId ${this.groupId} cannot have more than ${maximum} folders`,
        {details: {maximum}},
      );
    }
    const row = {
      id: randomUUID(),
      groupId: this.groupId,
      parentId,
      name,
      normalizedName: normalizeSearchText(name),
    };
    this.indexRow(row);
    return row;
  }

  convertRow({id, groupId, parentId, name}: FolderRow): Folder {
    const path = [...this.listPathNames(parentId), name].join(
      FOLDER_PATH_SEPARATOR,
    );
    return {id, groupId, parentId, name, path};
  }
}
