from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field

EXAMPLE_COUNT = 3


@dataclass
class ImportReport:
    """How many rows an import loaded, and which it skipped for which reason."""

    loaded_count: int = 0
    skipped_keys: defaultdict[str, list[str]] = field(default_factory=lambda: defaultdict(list))
    notes: list[str] = field(default_factory=list)

    @property
    def skipped_count(self) -> int:
        return sum(len(keys) for keys in self.skipped_keys.values())

    def skip_row(self, key: str, reason: str) -> None:
        self.skipped_keys[reason].append(key)

    def add_note(self, description: str, keys: Sequence[str]) -> None:
        """Records a side effect of the import, unless `keys` is empty."""
        if keys:
            self.notes.append(_format_line(description, keys))

    def format_summary(self) -> str:
        totals = f"Loaded {self.loaded_count:,}, skipped {self.skipped_count:,}."
        reasons = [
            _format_line(f"skipped: {reason}", keys) for reason, keys in self.skipped_keys.items()
        ]
        return "\n".join([totals, *reasons, *self.notes])


def _format_line(description: str, keys: Sequence[str]) -> str:
    examples = ", ".join(list(dict.fromkeys(keys))[:EXAMPLE_COUNT])
    return f"  {len(keys):,} {description} (such as {examples})"
