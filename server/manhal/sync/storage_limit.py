"""Bounds what one account stores."""

from dataclasses import dataclass

from manhal.sync.validation import RejectedChangeError
from manhal.sync.versions import Version

MAX_ACCOUNT_BYTES = 256 * 1024 * 1024
# Counts a row's keys and index entries, so that tombstones are bounded too.
ROW_OVERHEAD_BYTES = 256


def measure_version(version: Version | None) -> int:
    return ROW_OVERHEAD_BYTES + len((version.data or "").encode()) if version else 0


@dataclass
class AccountStorage:
    byte_count: int

    def replace_version(self, stored: Version | None, version: Version) -> None:
        """Count a write, or raise `RejectedChangeError`. A full account can still shrink."""
        growth = measure_version(version) - measure_version(stored)
        if growth > 0 and self.byte_count + growth > MAX_ACCOUNT_BYTES:
            raise RejectedChangeError(f"data: the account would exceed {MAX_ACCOUNT_BYTES} bytes")
        self.byte_count += growth
