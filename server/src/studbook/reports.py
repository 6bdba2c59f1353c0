from collections import defaultdict
from dataclasses import dataclass, field

EXAMPLE_COUNT = 3


@dataclass
class ImportReport:
    """How many rows an import loaded, and which it skipped for which reason."""

    loaded_count: int = 0
    skipped_keys: defaultdict[str, list[str]] = field(default_factory=lambda: defaultdict(list))

    @property
    def skipped_count(self) -> int:
        return sum(len(keys) for keys in self.skipped_keys.values())

    def skip_row(self, key: str, reason: str) -> None:
        self.skipped_keys[reason].append(key)

    def format_summary(self) -> str:
        lines = [f"Loaded {self.loaded_count:,}, skipped {self.skipped_count:,}."]
        for reason, keys in self.skipped_keys.items():
            examples = ", ".join(list(dict.fromkeys(keys))[:EXAMPLE_COUNT])
            lines.append(f"  {len(keys):,} skipped: {reason} (such as {examples})")
        return "\n".join(lines)
