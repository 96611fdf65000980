"""The entry point of the child process: a PDF on standard input, JSON on standard output."""

import resource
import sys

from app.collector.pdf.extraction import extract_pdf_content


def apply_resource_limits(cpu_seconds: int, memory_bytes: int) -> None:
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    resource.setrlimit(resource.RLIMIT_CPU, (cpu_seconds, cpu_seconds))
    # macOS rejects an address space limit below the size of its shared libraries' mapping.
    if sys.platform != "darwin":
        resource.setrlimit(resource.RLIMIT_AS, (memory_bytes, memory_bytes))


def main() -> None:
    cpu_seconds, memory_bytes = map(int, sys.argv[1:])
    apply_resource_limits(cpu_seconds, memory_bytes)
    content = extract_pdf_content(sys.stdin.buffer.read())
    sys.stdout.buffer.write(content.model_dump_json().encode())


if __name__ == "__main__":
    main()
