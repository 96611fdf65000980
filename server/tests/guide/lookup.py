def list_limits(guide, program_id):
    return next(program.limits for program in guide.programs if program.id == program_id)


def find_limits(guide, program_id, household_size, child_count=0):
    return next(
        (
            limits
            for limits in list_limits(guide, program_id)
            if (limits.household_size, limits.child_count) == (household_size, child_count)
        ),
        None,
    )


def find_answer(guide, entry_id):
    return next(entry.answer_markdown for entry in guide.faq_entries if entry.id == entry_id)
